@font-face {
  font-family: Inter-Regular;
  src: url('../apps/mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../apps/mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../apps/mobile/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../apps/mobile/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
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
  flex-direction: column;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

/* A phone has no focus ring around text fields, and its scroll bars take no space. */
#root:not(:has(.desktop-preview)) :is(input, textarea) {
  outline: none;
}
* {
  scrollbar-width: none;
}

/*
 * On a phone, a covered screen keeps its layout. In a browser the navigator removes it, which makes
 * a list measure its rows as 0 points high and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.mail-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.mail-composer {
  box-sizing: border-box;
  width: 560px;
  padding: 16px 20px;
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
  overflow-wrap: anywhere;
}
.mail-composer header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.mail-composer button {
  min-width: 64px;
  min-height: 44px;
}
.mail-composer figure {
  display: inline-block;
  width: 120px;
  margin: 0 12px 12px 0;
  vertical-align: top;
}
.mail-composer img {
  width: 100%;
  border-radius: 8px;
}
.opened-link {
  position: fixed;
  inset: 0 0 auto;
  padding: 0 12px;
  overflow: hidden;
  background: #16211d;
  color: #fff;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.opened-link a {
  color: inherit;
}

.desktop-preview {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #d5d6d1;
  color: #16211d;
}
.desktop-preview iframe {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 36px;
  box-shadow: 0 12px 40px #0003;
}
.desktop-preview aside {
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
}
.desktop-preview fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #858f8a;
  border-radius: 8px;
}
