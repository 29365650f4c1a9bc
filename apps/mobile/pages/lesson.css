/* The app sets the colours, --shadow and --code-size. Its background shows through. */
* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}
html {
  font:
    17px -apple-system,
    "Segoe UI",
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  /* On iOS this follows the system's text size. Android scales every page by itself. */
  font: -apple-system-body;
  -webkit-text-size-adjust: 100%;
  text-shadow: var(--shadow);
  color: var(--ink);
  scrollbar-color: var(--muted) transparent;
}
body {
  max-width: 680px;
  margin: 0 auto;
  padding: 8px 16px 24px;
  font-size: 0.94rem;
  line-height: 1.55;
  overflow-wrap: break-word;
}
h1 {
  margin: 8px 0 12px;
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.05rem;
}
p,
ul,
ol {
  margin: 12px 0;
}
ul,
ol {
  padding-left: 24px;
}
li {
  margin: 4px 0;
}
code,
pre,
samp,
kbd,
small {
  font-family: Code, monospace;
}
code {
  padding: 1px 4px;
  border-radius: 4px;
  background: var(--selected);
  font-size: 0.88em;
  white-space: nowrap;
}

/* Every lesson ends with a heading and something to try. */
h2:last-of-type,
h2:last-of-type ~ p {
  margin-bottom: 0;
  padding: 0 14px 12px;
  background: var(--card);
}
h2:last-of-type {
  padding: 12px 14px 4px;
  border-radius: 10px 10px 0 0;
  color: var(--amber);
}
h2:last-of-type ~ p {
  margin-top: 0;
}
main > p:last-child {
  border-radius: 0 0 10px 10px;
}

figure {
  text-shadow: none;
  margin: 16px 0;
  scroll-margin: 8px;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--well);
  color: var(--well-ink);
}
pre,
samp {
  font-size: var(--code-size);
  line-height: 1.5;
}
pre {
  margin: 0;
  padding: 12px 12px 4px;
  overflow-x: auto;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 0 8px;
  padding: 0 8px 4px;
  -webkit-user-select: none;
  user-select: none;
}
/* The clear border makes a 44 px target of a smaller pill. */
button {
  min-height: 44px;
  padding: 0 14px;
  border: solid transparent;
  border-width: 5px 0;
  border-radius: 17px / 22px;
  background: var(--well-selected) padding-box;
  color: inherit;
  font: inherit;
  font-size: 0.78rem;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
[data-action="run"] {
  background-color: var(--well-ink);
  color: var(--well);
}
[data-action="run"]::before {
  content: "";
  display: inline-block;
  width: 9px;
  height: 10px;
  margin-right: 7px;
  background: currentColor;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}
.result {
  padding: 8px 12px 12px;
  border-top: 1px solid var(--well-line);
}
small {
  display: block;
  margin-bottom: 2px;
  color: var(--well-muted);
  font-size: 12px;
}
samp {
  display: block;
  white-space: pre-wrap;
}
kbd {
  color: var(--well-blue);
  font-size: inherit;
  text-decoration: underline;
}
.fails samp {
  color: var(--well-red);
}
