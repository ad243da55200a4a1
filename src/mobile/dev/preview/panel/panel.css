.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dcdcd7;
}

.phone-frame,
.panel {
  flex: none;
  height: min(844px, 100vh - 40px);
}

.phone-frame {
  width: 390px;
  border: 0;
  border-radius: 46px;
  outline: 9px solid #131315;
  outline-offset: -1px;
  background: #0b0b0c;
  box-shadow: 0 24px 48px #0003;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 340px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px 14px;
  border-radius: 16px;
  background: #fff;
  color: #131315;
}

.panel-section h2 {
  margin: 0;
  font: 13px/18px Inter-SemiBold;
}

.panel-hint,
.panel-section .panel-list:empty::before {
  margin: 0;
  color: #63636b;
  font-size: 12px;
}

.panel-section .panel-list:empty::before {
  content: 'None yet';
}

.panel-truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px 24px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}

.panel-row select {
  padding: 6px 8px;
  border: 0;
  border-radius: 10px;
  background: #ecece7;
  color: inherit;
  font: 12px/18px Inter-SemiBold;
}

.panel-list {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel-actions {
  display: flex;
  gap: 6px;
}

.panel-actions > * {
  position: relative;
  flex: auto;
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: #ecece7;
  color: inherit;
  font: 12px/18px Inter-SemiBold;
  cursor: pointer;
}

.panel-actions > :is(:hover, :has(:focus-visible)):not(:disabled) {
  background: #d6ff3d;
}

.panel-actions > :disabled {
  opacity: 0.4;
  cursor: default;
}

.panel-actions input[type='file'] {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.panel-switch {
  flex: none;
  width: 34px;
  height: 20px;
  margin: 0;
  padding: 2px;
  border-radius: 10px;
  background: #c4c4be;
  appearance: none;
  cursor: pointer;
}

.panel-switch::before {
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: #fff;
  content: '';
  transition: translate 150ms;
}

.panel-switch:checked {
  background: #131315;
}

.panel-switch:checked::before {
  background: #d6ff3d;
  translate: 14px;
}

.sign-in-code {
  padding: 4px 10px;
  border-radius: 10px;
  background: #d6ff3d;
  font: 22px/28px Inter-Bold;
  letter-spacing: 2px;
  user-select: all;
}

.notification {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 10px;
  border: 0;
  border-radius: 14px;
  background: #ecece7;
  color: #131315;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.notification img {
  width: 36px;
  border-radius: 8px;
}

.notification strong {
  display: block;
  font-family: Inter-SemiBold;
}

.exported-video img {
  height: 48px;
  border-radius: 6px;
}

.exported-video span {
  flex: 1;
}
