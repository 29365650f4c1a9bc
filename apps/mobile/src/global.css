@import "tailwindcss";
@import "uniwind";

/* Static, so that `useColor` can read a token that no class name mentions. */
@theme static {
  --color-page: #191919;
  --color-card: #2a2a2a;
  --color-selected: #383838;
  --color-well: #0d0f13;
  --color-line: #ffffff1f;
  --color-ink: #f2f2f2;
  --color-muted: #a3a3a3;
  --color-primary: #f2f2f2;
  --color-on-primary: #191919;
  --color-blue: #5fa7ff;
  --color-green: #93e1b6;
  --color-amber: #f2b84b;
  --color-red: #f98383;
  --font-mono: GeistMono;
}
