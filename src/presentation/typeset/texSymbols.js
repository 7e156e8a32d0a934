// For each role, pairs of a TeX token and the character that KaTeX's fonts draw for it.
const BY_ROLE = {
  letter: String.raw`\alpha α \beta β \gamma γ \delta δ \epsilon ϵ \varepsilon ε \zeta ζ \eta η \theta θ \kappa κ
    \lambda λ \mu μ \nu ν \xi ξ \pi π \rho ρ \sigma σ \tau τ \phi ϕ \varphi φ \psi ψ \omega ω`,
  ordinary: String.raw`\Delta Δ \Gamma Γ \Sigma Σ \Phi Φ \Omega Ω \infty ∞ \partial ∂ \nabla ∇ \ell ℓ \prime ′
    \circ ∘ \degree ° \top ⊤ \ldots … \dots … \cdots ⋯ \vdots ⋮ \ddots ⋱ \emptyset ∅ \varnothing ∅ \forall ∀
    \checkmark ✓ \textasciicircum ^ \% % \$ $ \# # \& & \_ _ \backslash \ `,
  bar: String.raw`| ∣ \vert ∣ \| ∥ \Vert ∥`,
  open: String.raw`( ( [ [ \{ { \lvert ∣ \lVert ∥ \langle ⟨ \lfloor ⌊ \lceil ⌈`,
  close: String.raw`) ) ] ] \} } \rvert ∣ \rVert ∥ \rangle ⟩ \rfloor ⌋ \rceil ⌉`,
  binary: String.raw`+ + - − * ∗ \ast ∗ \cdot ⋅ \times × \div ÷ \pm ± \mp ∓ \cup ∪ \lor ∨ \land ∧`,
  relation: String.raw`= = < < > > : : \lt < \gt > \le ≤ \leq ≤ \ge ≥ \geq ≥ \ne ≠ \neq ≠ \approx ≈ \sim ∼ \equiv ≡
    \ll ≪ \gg ≫ \propto ∝ \in ∈ \notin ∉ \mid ∣ \to → \rightarrow → \leftarrow ← \gets ← \leftrightarrow ↔
    \longrightarrow ⟶ \Rightarrow ⇒ \implies ⇒ \Longrightarrow ⇒ \Leftrightarrow ⇔ \iff ⇔`,
  punctuation: String.raw`, , ; ; \colon : \\ ;`,
  operator: String.raw`\sum Σ \prod Π \int ∫`,
};

const OPERATOR_NAMES =
  'sin cos tan sec csc cot arcsin arccos arctan sinh cosh tanh coth ln log exp lim max min det deg gcd arg';

export const THIN_SPACE = '\u2009';
export const FIXED_SPACE = '\u00a0';

const SPACES = {
  '\\!': '',
  '\\,': THIN_SPACE,
  '\\:': ' ',
  '\\;': ' ',
  '\\ ': ' ',
  '~': FIXED_SPACE,
  '&': '\u2002',
  '\\quad': '\u2003',
  '\\qquad': '\u2003\u2003',
};

const entry = (token, role, text) => [token, { type: 'symbol', role, text }];

export const SYMBOLS = new Map([
  ...Object.entries(BY_ROLE).flatMap(([role, pairs]) =>
    [...pairs.matchAll(/(\S+) (\S)/g)].map(([, token, text]) => entry(token, role, text)),
  ),
  ...OPERATOR_NAMES.split(' ').map((name) => entry(`\\${name}`, 'operator', name)),
  ...Object.entries(SPACES).map(([token, text]) => entry(token, 'space', text)),
]);
