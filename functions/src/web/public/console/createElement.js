/** Strings among `children` become text nodes, so users' text is never parsed as markup. Falsy children are skipped. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}
