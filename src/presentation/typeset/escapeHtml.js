const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Text for an element or for an attribute in double quotes. */
export const escapeHtml = (text) => text.replace(/[&<>"]/g, (character) => ENTITIES[character]);
