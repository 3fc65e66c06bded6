/** Template tag that URL-encodes each interpolated value, since ids may contain ":" or "/". */
export function apiPath(literals, ...values) {
    return String.raw(literals, ...values.map(encodeURIComponent));
}
