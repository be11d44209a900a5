main {
  max-width: 680px;
  margin: 0 auto;
  padding: 8px 20px 48px;
  line-height: 1.55;
}

article + article {
  margin-top: 48px;
  border-top: 1px solid var(--border);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--text-tertiary);
  font-weight: 700;
}

header a {
  padding: 12px 0;
}

h2 {
  margin-top: 28px;
  font-size: 1.125rem;
}

p,
li {
  margin-top: 8px;
  color: var(--text-secondary);
}

ul {
  padding-left: 20px;
}

b {
  color: var(--text-primary);
}
