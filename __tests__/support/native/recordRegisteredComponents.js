/** Spies on AppRegistry, and returns a function that renders the component registered under a key, as an Activity does. */
export function recordRegisteredComponents() {
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  return (appKey, initialProps) => {
    const [, getComponent] = registerComponent.mock.calls.find(([key]) => key === appKey);
    const {render} = require('@testing-library/react-native/pure');
    return render(require('react').createElement(getComponent(), initialProps));
  };
}
