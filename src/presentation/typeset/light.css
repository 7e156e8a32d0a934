.light {
  font:
    1.21em/1.1 KaTeX_Main,
    serif;
}

.equation .light {
  margin-block: 0.08em;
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
  margin: 0 0.12em;
  text-align: center;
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
