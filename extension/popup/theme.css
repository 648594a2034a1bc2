/* The tokens of src/styles/theme.js. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f7fa, #0f0e17);
  --surface: light-dark(#ffffff, #1a1625);
  --border: light-dark(#e5e7eb, #2d2640);
  --text: light-dark(#1f2937, #ffffff);
  --text-secondary: light-dark(#5b6275, #a5a3b8);
  --accent: light-dark(#4c51bf, #a29bfe);
  --accent-tint: light-dark(#e4e5f6, #2e2a46);
  --danger: light-dark(#b91c1c, #f87171);
  --destructive: #dc2626;
  --on-primary: #ffffff;
  --gradient: linear-gradient(135deg, #5563d6, #764ba2);
}

.accent {
  --tone: var(--accent);
  --tint: var(--accent-tint);
}

.success {
  --tone: light-dark(#047857, #34d399);
  --tint: light-dark(#e3f1ec, #1d3236);
}

.warning {
  --tone: light-dark(#92400e, #fbbf24);
  --tint: light-dark(#f9edd6, #3c2f25);
}

.danger {
  --tone: var(--danger);
  --tint: light-dark(#f7e3e3, #3b2430);
}
