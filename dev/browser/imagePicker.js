import { createElement } from './createElement';
import { assertPermissionNotDenied } from './permissions';

function chooseFiles({ multiple }) {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept: 'image/*,.heic',
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Resolves no dimensions for a file that the browser cannot decode; the server judges it. */
function measureImage(uri) {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => resolve({});
    image.src = uri;
  });
}

async function createLocalFile(file) {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    name: file.name,
    type: file.type,
    ...(await measureImage(uri)),
  };
}

async function takePhoto() {
  assertPermissionNotDenied('camera');
  const [file] = await chooseFiles({ multiple: false });
  return file ? createLocalFile(file) : null;
}

export const browserImagePicker = {
  async pickPhotos({ limit }) {
    const files = await chooseFiles({ multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(createLocalFile));
  },
  takePhoto,
  takeSelfie: takePhoto,
};
