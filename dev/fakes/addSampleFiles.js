import { File, Paths } from 'expo-file-system';
import { Alert } from 'react-native';

function chooseSampleName() {
  return new Promise((resolve) => {
    Alert.alert('Development build', 'The fake Moderator rejects the sample named flagged.', [
      { text: 'Phone library', onPress: () => resolve(null) },
      { text: 'celebration.jpg', onPress: () => resolve('celebration.jpg') },
      { text: 'flagged.jpg', onPress: () => resolve('flagged.jpg') },
    ]);
  });
}

/** Offers two of `dev/samples` beside the phone's library, because iOS renames the files that it hands over. */
export function addSampleFiles(mediaPicker, { devServerUrl }) {
  return {
    ...mediaPicker,
    async pickFile(request) {
      const name = request.source === 'library' ? await chooseSampleName() : null;
      if (!name) return mediaPicker.pickFile(request);
      const { uri } = await File.downloadFileAsync(`${devServerUrl}/samples/${name}`, new File(Paths.cache, name), {
        idempotent: true,
      });
      return { uri, name, contentType: 'image/jpeg', durationMs: null };
    },
  };
}
