export const storage = {
  failed: 'Couldn’t save on this device. Free up some space and try again.',
};
