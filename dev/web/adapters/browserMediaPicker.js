import { DomainError } from '@cupside/domain';

const ACCEPTED_TYPES = { photo: 'image/*', video: 'video/*', mixed: 'image/*,video/*' };

function chooseFile(mediaType) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: ACCEPTED_TYPES[mediaType] });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
    video.addEventListener('loadeddata', () => resolve(video));
    video.addEventListener('error', () => reject(new DomainError('media-unreadable', 'the video cannot be decoded')));
  });
}

/** The browser's file dialog stands in for both the camera and the library. */
export const browserMediaPicker = {
  async pickFile({ mediaType }) {
    const file = await chooseFile(mediaType);
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    const durationMs = file.type.startsWith('video/') ? Math.round((await loadVideo(uri)).duration * 1000) : null;
    return { uri, name: file.name, contentType: file.type, durationMs };
  },

  async extractVideoFrame(videoUri) {
    const video = await loadVideo(videoUri);
    // Chromium draws nothing for a detached video until a seek has completed.
    await new Promise((resolve) => {
      video.addEventListener('seeked', resolve);
      video.currentTime = 0;
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d').drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob());
  },
};
