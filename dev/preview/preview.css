/* The transform makes the body the containing block of sheets, which are position: fixed. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}
html {
  background: #dde3df;
}
/* Fields draw their own focus border, and a phone has no permanent scroll bars. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
