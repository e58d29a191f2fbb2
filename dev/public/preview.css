@font-face {
  font-family: Mulish-Regular;
  font-weight: 400 800;
  src: url('/fonts/Mulish-Regular.ttf');
}

@font-face {
  font-family: Mulish-Bold;
  font-weight: 400 800;
  src: url('/fonts/Mulish-Bold.ttf');
}

@font-face {
  font-family: Mulish-ExtraBold;
  font-weight: 400 800;
  src: url('/fonts/Mulish-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-weight: 400 800;
  src: url('/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

.preview-date-picker,
.preview-camera-controls {
  border: 0;
  font: 14px Mulish-Regular, sans-serif;
}

.preview-date-picker {
  border-radius: 16px;
  padding: 24px;
}

.preview-camera-controls {
  inset: 120px auto auto 0;
  border-radius: 0 8px 8px 0;
  padding: 6px 10px;
  background: #000b;
  color: #fff;
}

.preview-date-picker form,
.preview-camera-controls form {
  display: grid;
  gap: 8px;
  margin-block: 8px;
}

:is(.preview-date-picker, .preview-camera-controls) form > * {
  min-height: 36px;
  font: inherit;
}

/* A covered screen keeps its layout on a phone. With the web stack's display: none, a
   virtualized list would measure its rows as 0 high and render all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
