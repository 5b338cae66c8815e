/* Overrides that make the browser render the app as a phone does. */

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, text and text inputs have no intrinsic minimum width. */
:where(input, [dir='auto']) {
  min-width: 0;
}

/* A phone's multiline input is as high as its text. */
textarea {
  field-sizing: content;
}

/*
 * native-stack hides a covered screen with `display: none`. FlashList then
 * measures every row as 0 high and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only stacked behind the active one, and stays focusable. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/*
 * SafeAreaProvider reads the insets from the computed padding of an element
 * styled with env(safe-area-inset-*), which is 0 in an iframe.
 */
.inside-frame body > [style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-indicator-height) !important;
}
