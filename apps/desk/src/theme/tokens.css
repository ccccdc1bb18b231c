:root {
  --canvas-top: #e6fffb;
  --canvas: #f6fffe;
  --card: #ffffff;
  --border: #e2e8f0;
  --input-border: #8492a6;
  --text-muted: #475569;
  --accent: #0f766e;
  --accent-tint: #ccfbf1;
  --accent-tint-hover: #b5f7e9;
  --subtle-tint: #f1f5f9;
  --warning: #b45309;
  --warning-tint: #fff7e0;
  --danger: #b91c1c;
  --danger-tint: #feecec;
  --shadow: 0 10px 20px rgb(15 23 42 / 7%);
}

:root[data-mantine-color-scheme='dark'] {
  --canvas-top: #0c2229;
  --canvas: #0b1220;
  --card: #161f33;
  --border: #2a3752;
  --input-border: #64748b;
  --text-muted: #a8b5c8;
  --accent: #5eead4;
  --accent-tint: #123b40;
  --accent-tint-hover: #164b50;
  --subtle-tint: #222e48;
  --warning: #fcd34d;
  --warning-tint: #372d17;
  --danger: #fca5a5;
  --danger-tint: #3f1f29;
  --shadow: none;
}

body {
  --mantine-color-dimmed: var(--text-muted);
  --mantine-color-placeholder: var(--text-muted);
  --mantine-color-error: var(--danger);
  --mantine-color-teal-light: var(--accent-tint);
  --mantine-color-teal-light-hover: var(--accent-tint-hover);
  --mantine-color-teal-light-color: var(--accent);
  background: var(--canvas) linear-gradient(var(--canvas-top), var(--canvas) 480px) no-repeat;
  overflow-wrap: anywhere;
}

[data-tone='accent'] {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}

[data-tone='neutral'] {
  --tone: var(--text-muted);
  --tone-tint: var(--subtle-tint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
