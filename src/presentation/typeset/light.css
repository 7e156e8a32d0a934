.light {
  font:
    1.21em/1.1 KaTeX_Main,
    serif;
}

.equation .light {
  line-height: 1.25;
}

/* A long side or term wraps with a hanging indent. */
.equation .light:not(.unbroken) {
  padding-left: 1.2em;
  text-indent: -1.2em;
}

.light i {
  font-family: KaTeX_Math, serif;
  letter-spacing: 0.04em;
}

.light u {
  color: var(--blue);
}

.fraction {
  display: inline-block;
  margin: 0.08em 0.12em;
  line-height: 1.1;
  text-align: center;
  text-indent: 0;
  vertical-align: middle;
}

.numerator {
  display: block;
  margin-bottom: 0.12em;
  padding-bottom: 0.06em;
  border-bottom: 1px solid;
}

.tall {
  font-family: KaTeX_Size3;
  line-height: 0;
}

.whole {
  font-family: var(--font-regular);
}

.radicand {
  text-decoration: overline;
}
