import { createContext, useContext } from 'react';

/**
 * Device capabilities. The entry point passes an implementation to <App>.
 *
 * @typedef {object} Adapters
 * @property {object} camera
 * @property {() => CameraAccess} camera.useCameraAccess
 * @property {import('react').ComponentType<CodeScannerProps>} camera.CodeScanner
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker Open while mounted.
 * @property {object} files
 * @property {(request: {url: string, headers: object, fileName: string}) => Promise<string>} files.downloadFile
 *   Resolves to the local path. An HTTP failure rejects with an error that has `status`.
 * @property {() => Promise<void>} files.deleteDownloads
 * @property {object} share
 * @property {(file: {path: string, mimeType: string, title: string}) => Promise<void>} share.shareFile
 *   Also resolves when the user dismisses the share sheet.
 * @property {object} documentPicker
 * @property {() => Promise<{name: string, size: ?number, formDataPart: object} | null>} documentPicker.pickDocument
 *   Picks a CSV or XLSX file. Resolves to null when the user cancels.
 *
 * @typedef {object} CameraAccess
 * @property {'undetermined' | 'granted' | 'denied' | 'unavailable'} status
 * @property {boolean} hasTorch
 * @property {() => Promise<void>} requestAccess
 *
 * @typedef {object} CodeScannerProps
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(codes: string[]) => void} onCodesScanned Called for every frame that contains a code.
 * @property {(error: Error) => void} onError
 * @property {object} [style]
 *
 * @typedef {object} DatePickerProps Dates are YYYY-MM-DD strings.
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onCancel
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
