/* Native text inputs draw no focus ring, and a multiline one grows with its text. */
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}
