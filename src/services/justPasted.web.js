// A browser asks permission to read the clipboard, but hands over what is being pasted for free.
let pasted = '';
document.addEventListener('paste', (event) => (pasted = event.clipboardData.getData('text')), true);

export const justPasted = async () => pasted;
