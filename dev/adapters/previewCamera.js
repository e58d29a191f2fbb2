import { useSyncExternalStore } from 'react';

const listeners = new Set();

let cameraState = {
  status:
    new URLSearchParams(window.location.search).get('camera') ?? 'granted',
  code: null,
  isCodeReported: false,
  error: null,
};

function updateCameraState(changes) {
  cameraState = { ...cameraState, ...changes };
  listeners.forEach(listener => listener());
}

function subscribeToCamera(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Controls the stand-in camera. Browser tests reach it as window.previewCamera. */
export const previewCamera = {
  setStatus: status => updateCameraState({ status }),
  presentCode: code => updateCameraState({ code, isCodeReported: false }),
  removeCode: () => updateCameraState({ code: null }),
  markCodeReported: () => updateCameraState({ isCodeReported: true }),
  isCodeReported: () => cameraState.isCodeReported,
  setError: error => updateCameraState({ error }),
};

export function useCameraState() {
  return useSyncExternalStore(subscribeToCamera, () => cameraState);
}

async function requestAccess() {
  if (cameraState.status === 'undetermined') {
    previewCamera.setStatus('granted');
  }
}

export function useCameraAccess() {
  return { status: useCameraState().status, hasTorch: true, requestAccess };
}
