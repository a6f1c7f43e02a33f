/* These imitate the phone's own sheets, so they use system colors instead of the app's theme. */
.system-dialog,
.system-notification {
  box-sizing: border-box;
  color-scheme: dark;
  color: CanvasText;
  background: color-mix(in srgb, Canvas 90%, CanvasText);
  font:
    15px/1.35 system-ui,
    sans-serif;
}

.system-dialog {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px;
  border: 0;
  border-radius: 20px 20px 0 0;
}

.system-dialog,
.system-dialog form,
.system-dialog label {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog p {
  margin: 0;
  overflow-wrap: anywhere;
}

.system-dialog :is(button, input, select) {
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  background: color-mix(in srgb, Canvas 76%, CanvasText);
  font: inherit;
}

.system-dialog button {
  font-weight: 600;
  cursor: pointer;
}

.system-dialog button:is(:active, :disabled) {
  opacity: 0.6;
}

.system-camera {
  height: 100%;
  max-height: none;
  border-radius: 0;
  background: black;
}

.system-camera video {
  flex: 1;
  min-height: 0;
  width: 100%;
}

.system-notifications {
  position: fixed;
  z-index: 100000;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}

.system-notification {
  display: flex;
  border-radius: 16px;
}

.system-notification button {
  min-width: 44px;
  padding: 12px 14px;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}

.system-notification button:first-child {
  display: grid;
  flex: 1;
  text-align: start;
  overflow-wrap: anywhere;
}
