export const browserTextFilePicker = {
  pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt' });
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ byteCount: file.size, readText: () => file.text() });
      });
      input.click();
    });
  },
};
