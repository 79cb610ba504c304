// @react-navigation/stack and react-native-modal read InteractionManager on import, which warns in every screen test.
const logWarning = console.warn;

console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};
