// An unseen strip as wide as the paper's text, on which HTML is set in order to be measured.
import { paperStyle } from '../documentHtml.js';

const stage = document.body.appendChild(document.createElement('div'));
stage.className = 'paper stage';

export function setStageFor(paper) {
  stage.style.cssText = paperStyle(paper);
}

/** Replaces what is on the stage, and gives the new elements. */
export function staged(html) {
  stage.innerHTML = html;
  return [...stage.children];
}

export const boxOf = (element) => element.getBoundingClientRect();

export const pieceOf = (element) => ({ html: element.outerHTML, height: boxOf(element).height });
