/** Resolves to the codes of the rows in `list` that React drew anew, or took away, during `act()`. */
export async function rowsRedrawn(list, act) {
  // React gives an element a new props object each time that it draws it.
  const changedRows = await list.evaluateHandle((root) => {
    const propsOf = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps$'))];
    const rows = [...root.querySelectorAll('[data-testid^="code-"]')].map((target) => ({
      code: target.dataset.testid.slice('code-'.length),
      drawn: [...target.parentElement.querySelectorAll('*')].map((element) => [element, propsOf(element)]),
    }));
    const hasChanged = ([element, props]) => !element.isConnected || propsOf(element) !== props;
    return {read: () => rows.filter(({drawn}) => drawn.some(hasChanged)).map(({code}) => code)};
  });
  await act();
  return changedRows.evaluate(({read}) => read());
}
