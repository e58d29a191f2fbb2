import { previewCamera, useCameraState } from './previewCamera';

const CAMERA_STATUSES = ['granted', 'undetermined', 'denied', 'unavailable'];

// A popover is in the top layer, so the scan screen's overlays cannot cover it.
function showPopover(element) {
  element?.showPopover();
}

function submitCode(event) {
  event.preventDefault();
  previewCamera.presentCode(event.currentTarget.elements.code.value);
  event.currentTarget.closest('details').open = false;
}

export default function CameraControls() {
  const { status, code } = useCameraState();
  return (
    <details
      className="preview-camera-controls"
      popover="manual"
      ref={showPopover}
    >
      <summary>{code === null ? 'Test camera' : `In view: ${code}`}</summary>
      <form onSubmit={submitCode}>
        <input name="code" placeholder="Code to present" required />
        <button type="submit">Present code</button>
        <button type="button" onClick={previewCamera.removeCode}>
          Remove code
        </button>
        <select
          title="Camera permission"
          value={status}
          onChange={event => previewCamera.setStatus(event.target.value)}
        >
          {CAMERA_STATUSES.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </form>
    </details>
  );
}
