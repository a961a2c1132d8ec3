main {
  text-align: center;
}
.card {
  margin-top: 8px;
  gap: 8px;
  border-color: transparent;
  background: var(--inset);
}
.card p {
  margin-bottom: 8px;
}
