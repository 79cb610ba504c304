export const createFakePhotos = ({reportEffect}) => {
  const uris = new Set();
  let pickCount = 0;
  let handlePick = () => `file:///photos/${++pickCount}.jpg`;

  return {
    service: {
      pickPhoto: async size => {
        reportEffect('photoRequested', size);
        const uri = await handlePick(size);
        if (uri !== null) {
          uris.add(uri);
          reportEffect('photoSaved', {uri});
        }
        return uri;
      },
      hasPhoto: uri => uris.has(uri),
      deletePhoto: uri => {
        uris.delete(uri);
        reportEffect('photoDeleted', {uri});
      },
    },
    controls: {
      getUris: () => [...uris],
      addFile: uri => uris.add(uri),
      removeFile: uri => uris.delete(uri),
      /** `handler({width, height})` stands for the picker and the crop, and gives a URI, or null to cancel. */
      setPickHandler: handler => {
        handlePick = handler;
      },
    },
  };
};
