// Adds progress and shortcuts to the planner's page, whose forms also work without a script.

/* global document, fetch, FormData, location, setTimeout, XMLHttpRequest */

const POLL_INTERVAL_MS = 400;
const UPLOAD_FAILED_MESSAGE = 'The upload did not finish. Check your connection and try again.';

/** Uploads a file as soon as it is chosen. Only XMLHttpRequest reports upload progress. */
function enhanceUploadForm(form) {
  const input = form.querySelector('input[type=file]');
  const status = form.querySelector('[data-upload-status]');
  const error = form.querySelector('[data-upload-error]');
  form.classList.add('enhanced');

  function showError(message) {
    status.hidden = true;
    error.hidden = false;
    error.textContent = message;
    input.disabled = false;
    input.value = '';
  }

  function uploadFile(file) {
    const body = new FormData(form);
    const request = new XMLHttpRequest();
    input.disabled = true;
    error.hidden = true;
    status.hidden = false;
    status.querySelector('p').textContent = `Uploading ${file.name}…`;
    request.upload.addEventListener('progress', (event) => {
      status.querySelector('progress').value = event.loaded / event.total;
    });
    request.addEventListener('error', () => showError(UPLOAD_FAILED_MESSAGE));
    request.addEventListener('load', () => {
      if (request.status === 200) {
        location.assign(request.responseURL);
      } else {
        const message = request.response?.querySelector('[data-upload-error]')?.textContent;
        showError(message || UPLOAD_FAILED_MESSAGE);
      }
    });
    request.open('POST', form.action);
    request.responseType = 'document';
    request.send(body);
  }

  input.addEventListener('change', () => {
    const [file] = input.files;
    if (file?.size > Number(input.dataset.maxBytes)) {
      showError(input.dataset.tooLargeMessage);
    } else if (file) {
      uploadFile(file);
    }
  });
}

/** Shows a job's progress, and reloads the page when the job has a result. */
async function pollProgress(block) {
  const response = await fetch(block.dataset.progressUrl).catch(() => null);
  const status = block.querySelector('[role=status]');
  if (!response || response.status >= 500) {
    status.textContent = 'Waiting for the server…';
  } else {
    // Any other reply, such as the sign-in page, is shown by the reload.
    const { progress = null, stage } = await response.json().catch(() => ({}));
    if (progress === null) {
      location.reload();
      return;
    }
    block.querySelector('progress').value = progress;
    status.textContent = stage;
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS, block);
}

function enableSelectAll(label) {
  const toggle = label.querySelector('input');
  const checkboxes = [...toggle.form.querySelectorAll('input[name=project]')];
  const updateToggle = () => (toggle.checked = checkboxes.every(({ checked }) => checked));
  label.hidden = false;
  updateToggle();
  checkboxes.forEach((checkbox) => checkbox.addEventListener('change', updateToggle));
  toggle.addEventListener('change', () => {
    checkboxes.forEach((checkbox) => (checkbox.checked = toggle.checked));
  });
}

function updatePreviewOnChange(select) {
  select.addEventListener('change', () => {
    select.form.requestSubmit(select.form.querySelector('[data-update-preview]'));
  });
}

document.querySelectorAll('[data-upload]').forEach(enhanceUploadForm);
document.querySelectorAll('[data-progress-url]').forEach(pollProgress);
document.querySelectorAll('[data-select-all]').forEach(enableSelectAll);
document.querySelectorAll('[data-updates-preview]').forEach(updatePreviewOnChange);
