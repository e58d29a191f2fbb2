/** Returns a `navigator.Screen` element for each of `routes`. */
export function renderScreens(navigator, routes) {
  return routes.map(({ name, component, initialParams, options }) => (
    <navigator.Screen
      key={name}
      name={name}
      component={component}
      initialParams={initialParams}
      options={options}
    />
  ));
}
