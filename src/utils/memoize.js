/** Memoizes `getValue(object)` for as long as the object is referenced. */
export function memoizeByObject(getValue) {
  const valuesByObject = new WeakMap();
  return object => {
    let value = valuesByObject.get(object);
    if (value === undefined) {
      value = getValue(object);
      valuesByObject.set(object, value);
    }
    return value;
  };
}
