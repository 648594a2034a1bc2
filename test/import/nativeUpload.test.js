import NativeFormData from 'react-native/Libraries/Network/FormData';

const FORM_PART = { uri: 'file:///cache/donors.csv', name: 'donors.csv', type: 'text/csv' };

/** Runs `createImport` through axios's XHR adapter with React Native's FormData. Resolves to what it sends. */
function captureUpload() {
  return new Promise((resolve) => {
    const headers = {};
    global.FormData = NativeFormData;
    global.XMLHttpRequest = class {
      open() {}
      setRequestHeader(name, value) {
        headers[name.toLowerCase()] = value;
      }
      send(body) {
        resolve({ headers, body });
      }
    };
    // axios reads both globals when it is loaded.
    jest.isolateModules(() => {
      const { configureHttpClient } = jest.requireActual('../../src/api/httpClient');
      const { createImport } = jest.requireActual('../../src/api/services/importsApi');
      const input = {
        file: { formPart: FORM_PART },
        isDryRun: true,
        conflictResolution: 'update',
        rowResolutions: {},
      };
      configureHttpClient({ apiUrl: 'http://api.invalid' }, { getToken: () => 'token' });
      createImport('campaign-id', input, { onProgress() {} });
    });
  });
}

it("passes the picker's file to the native request as a multipart part", async () => {
  const { body } = await captureUpload();

  expect(body.getParts()).toContainEqual(expect.objectContaining({ ...FORM_PART, fieldName: 'file' }));
});

it('sets no Content-Type, so that the platform adds the multipart boundary', async () => {
  const { headers } = await captureUpload();

  expect(Object.keys(headers).sort()).toEqual(['accept', 'authorization']);
});
