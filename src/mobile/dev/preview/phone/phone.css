.phone-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  user-select: none;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
.phone-app * {
  scrollbar-width: none;
}

.phone-app :is(input, textarea) {
  outline: none;
}

.phone-app input {
  text-overflow: ellipsis;
}

.phone-app textarea {
  field-sizing: content;
}

/* A frame has no safe-area insets, so this overrides the padding that reads them. */
body:has(.system-bars) > [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.system-bars {
  position: fixed;
  inset: 8px 36px;
  z-index: 10001;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 34px;
  padding-left: 8px;
  font: 15px Inter-SemiBold;
}

.home-indicator {
  position: absolute;
  bottom: 0;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 64px 16px 48px;
  overflow-y: auto;
  background: linear-gradient(160deg, #23303b, #0b0b0c);
}

.app-icon {
  display: grid;
  gap: 8px;
  margin: auto;
  border: 0;
  background: none;
  color: #fff;
  font: 13px Inter-Medium;
  cursor: pointer;
}

.app-icon img {
  width: 72px;
  border-radius: 17px;
  box-shadow: 0 0 0 1px #fff3;
}
