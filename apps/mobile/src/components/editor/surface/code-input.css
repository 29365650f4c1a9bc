/* With a background of its own, a selection keeps the text's colour, so the rows show through. */
.code-input::selection {
  background-color: #5fa7ff4d;
}
