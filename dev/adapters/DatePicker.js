function showDialog(element) {
  element?.showModal();
}

export default function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  function submitDate(event) {
    event.preventDefault();
    onConfirm(event.currentTarget.elements.date.value);
  }

  return (
    <dialog className="preview-date-picker" ref={showDialog} onClose={onCancel}>
      <form onSubmit={submitDate}>
        <input
          data-testid="date-picker"
          type="date"
          name="date"
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          required
        />
        <button type="submit">OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
