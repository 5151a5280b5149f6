:root {
  color-scheme: light dark;
  --page: #f6f8fb;
  --card: #ffffff;
  --text: #0f172a;
  --muted: #566378;
  --brand: #1e40af;
  --tint: #e3edff;
  --hairline: #e2e8f0;
  --edge: 0 2px 12px rgb(15 23 42 / 6%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0f18;
    --card: #141b27;
    --text: #f1f5f9;
    --muted: #9fadc1;
    --brand: #7fb0ff;
    --tint: #182b50;
    --hairline: #273346;
    --edge: 0 0 0 1px var(--hairline);
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.55 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    sans-serif;
  overflow-wrap: break-word;
}

a {
  color: var(--brand);
  font-weight: 600;
}

.masthead {
  padding: 16px max(20px, 50% - 320px) 56px;
  border-radius: 0 0 28px 28px;
  background:
    repeating-linear-gradient(90deg, transparent 0 70px, rgb(255 255 255 / 6%) 70px 72px),
    linear-gradient(160deg, #0c1745, #1b3aa0, #2159d6);
  color: #ffffff;
}

.masthead a {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font-weight: 800;
  text-decoration: none;
}

.masthead h1 {
  margin: 20px 0 6px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

.masthead p {
  margin: 0;
  color: #dbe7ff;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 712px;
  margin: -32px auto 16px;
  padding: 0 16px;
}

section {
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--edge);
}

section > * {
  margin: 0;
}

section > * + * {
  margin-top: 10px;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 800;
}

ul,
ol {
  padding-left: 22px;
}

li + li {
  margin-top: 6px;
}

dt {
  padding-top: 10px;
  border-top: 1px solid var(--hairline);
  font-weight: 700;
}

dd {
  margin: 0;
}

dd + dt {
  margin-top: 10px;
}

.detail {
  color: var(--muted);
  font-size: 0.8125rem;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 4px;
  padding: 0 16px 32px;
}

footer a {
  padding: 12px 14px;
  border-radius: 999px;
  font-size: 0.875rem;
  text-decoration: none;
}

footer a:hover,
footer a[aria-current] {
  background: var(--tint);
}
