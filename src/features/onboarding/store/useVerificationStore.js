import { submitVerification } from '../../../services/api/me';
import { uploadMedia } from '../../../services/api/media';
import { createMemberStore } from '../../../store/createStore';
import { removeReleasedFiles } from '../../../store/removeReleasedFiles';
import { useSessionStore } from '../../../store/sessionStore';
import { offerNotifications } from '../../notifications/offerNotifications';
import { useOnboardingStore } from './useOnboardingStore';

export const DOCUMENT_KINDS = ['selfie', 'id_document'];

/** The selfie and the ID photo, by kind. Neither leaves the phone before she submits. */
export const useVerificationStore = createMemberStore((set, get) => {
  function updateDocument(kind, changes) {
    set(({ documents }) => ({
      documents: documents[kind]
        ? { ...documents, [kind]: { ...documents[kind], ...changes } }
        : documents,
    }));
  }

  async function uploadDocument(kind) {
    const { file, mediaId } = get().documents[kind];
    if (mediaId) {
      return mediaId;
    }
    updateDocument(kind, { error: null });
    try {
      const media = await uploadMedia({
        file,
        kind,
        onProgress: progress => updateDocument(kind, { progress }),
      });
      updateDocument(kind, { mediaId: media.id, progress: 1 });
      return media.id;
    } catch (error) {
      // Only a refusal of the photo itself belongs on its card.
      updateDocument(kind, {
        error: error.isRetryable ? null : error,
        progress: 0,
      });
      throw error;
    }
  }

  return {
    documents: {},

    setDocument: (kind, file) =>
      set(({ documents }) => ({
        documents: { ...documents, [kind]: { file, progress: 0 } },
      })),

    submitDocuments: async () => {
      const selfieId = await uploadDocument('selfie');
      const idDocumentId = await uploadDocument('id_document');
      try {
        const user = await submitVerification({ selfieId, idDocumentId });
        useSessionStore.getState().setUser(user);
      } catch (error) {
        // The server drops an upload after a day, so the next attempt sends both again.
        if (error.code === 'invalid_media') {
          DOCUMENT_KINDS.forEach(kind =>
            updateDocument(kind, { mediaId: null }),
          );
        }
        throw error;
      }
      set({ documents: {} });
      useOnboardingStore.getState().clearDraft();
      // The moderator's decision arrives as a notification.
      offerNotifications();
    },
  };
});

removeReleasedFiles(useVerificationStore, ({ documents }) =>
  Object.values(documents).map(({ file }) => file),
);
