/** Downloads the file in place of the share sheet. */
export const browserFileSharer = {
  async shareCsv({ fileName, text }) {
    const url = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },
};
