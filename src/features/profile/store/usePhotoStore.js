import * as meApi from '../../../services/api/me';
import { uploadMedia } from '../../../services/api/media';
import { getServices } from '../../../services/registry';
import { createMemberStore } from '../../../store/createStore';
import { removeReleasedFiles } from '../../../store/removeReleasedFiles';
import { useSessionStore } from '../../../store/sessionStore';
import { isCancellation } from '../../../utils/errors';
import { moveItem } from '../photoLayout';

const FILE_REFUSAL_CODES = [
  'corrupt_image',
  'file_too_large',
  'image_too_large',
  'unsupported_image',
];

function setUser(user) {
  useSessionStore.getState().setUser(user);
}

function setPhotos(photos) {
  setUser({ ...useSessionStore.getState().user, photos });
}

/** False when the server refused the file itself, which it would do again. */
export function canRetryUpload({ error }) {
  return !FILE_REFUSAL_CODES.includes(error.code);
}

/** Saved photos live in the session's user; `uploads` holds those on their way there. */
export const usePhotoStore = createMemberStore((set, get) => {
  function updateUpload(uploadId, changes) {
    set(({ uploads }) => ({
      uploads: uploads.map(upload =>
        upload.id === uploadId ? { ...upload, ...changes } : upload,
      ),
    }));
  }

  async function uploadFile({ id, file }) {
    const media = await uploadMedia({
      file,
      kind: 'photo',
      onProgress: progress => updateUpload(id, { progress }),
    });
    // With the id kept, a retry after a lost response cannot add the photo twice.
    updateUpload(id, { mediaId: media.id });
    return media.id;
  }

  return {
    uploads: [],

    addPhotos: async files => {
      const newUploads = files.map(file => ({
        id: getServices().system.createUuid(),
        file,
        progress: 0,
        mediaId: null,
        error: null,
      }));
      set(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
      // One at a time, so that the photos keep the order in which they were picked.
      for (const { id } of newUploads) {
        await get().sendUpload(id);
      }
    },

    /** A failure is kept on the upload, whose tile offers a retry. */
    sendUpload: async uploadId => {
      const upload = get().uploads.find(({ id }) => id === uploadId);
      if (!upload) {
        // A logout emptied the queue.
        return;
      }
      updateUpload(uploadId, { error: null, progress: 0 });
      try {
        const mediaId = upload.mediaId ?? (await uploadFile(upload));
        setUser(await meApi.addPhoto(mediaId));
        get().discardUpload(uploadId);
      } catch (error) {
        updateUpload(uploadId, { error });
      }
    },

    discardUpload: uploadId =>
      set(({ uploads }) => ({
        uploads: uploads.filter(({ id }) => id !== uploadId),
      })),

    movePhoto: async (fromIndex, toIndex) => {
      const { photos } = useSessionStore.getState().user;
      const reordered = moveItem(photos, fromIndex, toIndex);
      setPhotos(reordered);
      try {
        setUser(await meApi.reorderPhotos(reordered.map(({ id }) => id)));
      } catch (error) {
        if (!isCancellation(error)) {
          setPhotos(photos);
        }
        throw error;
      }
    },

    removePhoto: async photoId => setUser(await meApi.removePhoto(photoId)),
  };
});

removeReleasedFiles(usePhotoStore, ({ uploads }) =>
  uploads.map(({ file }) => file),
);
