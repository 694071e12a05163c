import { parseFragment } from './payload.js';

const SECTION_IDS = ['introduction', 'location', 'unreadable'];
const REASON_BY_ERROR_CODE = {
  unreadable: 'Part of it may have been lost on the way. Ask your friend to send it again.',
  newerVersion: 'It comes from a newer Pinfold. Install or update the app, then open it again.',
};

function showSection(visibleId, title) {
  document.title = title;
  for (const id of SECTION_IDS) {
    document.getElementById(id).hidden = id !== visibleId;
  }
}

function setText(id, text) {
  const element = document.getElementById(id);
  element.textContent = text;
  element.hidden = text === '';
}

function setContactLink(id, text, url) {
  const link = document.getElementById(id);
  link.querySelector('span').textContent = text;
  link.href = url;
  link.hidden = text === '';
}

function showLocation(sharedLocation, fragment) {
  const { name, lat, lng, homepage, phone, email } = sharedLocation;
  const coordinates = [lat.toFixed(6), lng.toFixed(6)];
  // In "+44 (0)20 …" the trunk prefix is not dialed after the country code.
  const dialedNumber = phone.replace(/(\d[ )-]*)\(0\)/, '$1').replace(/[^\d+]/g, '');

  setText('name', name);
  setText('category', sharedLocation.categoryName);
  setText('address', sharedLocation.address);
  setText('info-text', sharedLocation.infoText);
  setText('coordinates', coordinates.join(', '));
  setContactLink('homepage', homepage.replace(/^https?:\/\/|\/$/gi, ''), homepage);
  setContactLink('phone', phone, `tel:${dialedNumber}`);
  setContactLink('email', email, `mailto:${encodeURIComponent(email).replace('%40', '@')}`);
  document.getElementById('route-link').href =
    `https://www.google.com/maps/dir/?api=1&destination=${coordinates.join(',')}`;
  document.getElementById('app-link').href = `pinfold://import#${fragment}`;
  showSection('location', `${name} · Pinfold`);
}

function renderPage() {
  const fragment = window.location.hash.slice(1);
  if (fragment === '') {
    showSection('introduction', 'Pinfold');
    return;
  }
  const limits = JSON.parse(document.getElementById('payload-limits').textContent);
  const result = parseFragment(fragment, limits);
  if (result.location) {
    showLocation(result.location, fragment);
  } else {
    setText('unreadable-reason', REASON_BY_ERROR_CODE[result.errorCode]);
    showSection('unreadable', 'Pinfold');
  }
}

// A second link that opens in the same tab changes only the fragment.
window.addEventListener('hashchange', renderPage);
renderPage();
