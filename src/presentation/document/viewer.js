import { paperStyle } from './documentHtml.js';
import { PAPERS, PIXELS_PER_POINT } from './paper.js';
import { withinZoomRange } from './zoom.js';

const spreadOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middleOf = ([a, b]) => [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2];

function watchPinches(element, onPinch, onEnd) {
  let spread = null;
  const follow = (event) => {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    if (spread) onPinch(spreadOf(event.touches) / spread, middleOf(event.touches));
    spread = spreadOf(event.touches);
  };
  const release = () => {
    if (spread) onEnd();
    spread = null;
  };
  element.addEventListener('touchstart', follow, { passive: false });
  element.addEventListener('touchmove', follow, { passive: false });
  element.addEventListener('touchend', release);
  element.addEventListener('touchcancel', release);
}

/** Shows sheets in a column that scrolls and zooms. Only those near the view are in the DOM. */
export function createViewer(scroller, onPinched) {
  let zoom = 1;
  let scale = 1;
  let paperWidth = 1;
  let nearView;

  // The point of the paper at [x, y] in the view stays there.
  function rescale([x, y] = [0, 0]) {
    if (scroller.clientWidth === 0) return;
    const [left, top] = [(scroller.scrollLeft + x) / scale, (scroller.scrollTop + y) / scale];
    scale = (zoom * scroller.clientWidth) / paperWidth;
    scroller.style.setProperty('--scale', scale);
    scroller.scrollTo(left * scale - x, top * scale - y);
  }

  function zoomTo(wanted, about) {
    zoom = withinZoomRange(wanted);
    rescale(about);
  }

  function show(sheets, paper) {
    const { scrollLeft, scrollTop } = scroller;
    const slots = sheets.map((_, index) => `<div class="slot" data-index="${index}"></div>`);
    scroller.innerHTML = `<div class="paper" style="${paperStyle(paper)}">${slots.join('')}</div>`;
    scroller.scrollTo(scrollLeft, scrollTop);
    paperWidth = PAPERS[paper].width * PIXELS_PER_POINT;
    rescale();

    const fill = ({ target, isIntersecting }) =>
      (target.innerHTML = isIntersecting ? sheets[target.dataset.index] : '');
    nearView?.disconnect();
    nearView = new IntersectionObserver((entries) => entries.forEach(fill), {
      root: scroller,
      rootMargin: '200%',
    });
    scroller.querySelectorAll('.slot').forEach((slot) => nearView.observe(slot));
  }

  scroller.tabIndex = 0;
  new ResizeObserver(() => rescale()).observe(scroller);
  watchPinches(
    scroller,
    (factor, about) => zoomTo(zoom * factor, about),
    () => onPinched(zoom),
  );
  return { show, zoomTo };
}
