/** A multiline `TextInput` grows with its text on a phone. A `<textarea>` has two rows by default. */
export function enableTextAreaAutosize(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}
