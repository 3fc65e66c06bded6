const OPENABLE_URL_PATTERN = /^(https?:\/\/|tel:|mailto:)\S+$/i;

export function isOpenableUrl(url) {
    return OPENABLE_URL_PATTERN.test(url);
}

/** Builds a tel: URL from a displayed number. An extension ("x12", "ext. 12") follows a pause. */
export function buildPhoneUrl(phone) {
    const dialString = phone.replace(/(ext\.?|x)\s*(?=\d+\s*$)/i, ',').replace(/[^\d+,*#]/g, '');
    return `tel:${dialString.replaceAll('#', '%23')}`;
}

/** Encodes `address`, so that it cannot add mailto: fields such as "?bcc=". */
export function buildEmailUrl(address) {
    return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
}
