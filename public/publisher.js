// Fill these in before publishing the site. Until then the pages leave out what depends on them.
const PUBLISHER = {
  /** The person or company that publishes the app. */
  name: '',
  /** A mailbox that someone reads. Both app stores require one. */
  email: '',
  postalAddress: '',
};

for (const slot of document.querySelectorAll('[data-publisher]')) {
  const value = PUBLISHER[slot.dataset.publisher];
  if (!value) continue;
  slot.textContent = value;
  if (slot.dataset.publisher === 'email') slot.href = `mailto:${value}`;
  slot.closest('[hidden]')?.removeAttribute('hidden');
}
