.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 560px;
  margin-bottom: 0;
  padding: 8px 24px 24px;
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: var(--text);
}
.share-sheet::backdrop {
  background: #0e131599;
}
.share-sheet pre {
  max-height: 40vh;
  overflow: auto;
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.share-sheet button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  background: var(--container);
  color: var(--on-container);
  font: inherit;
  font-weight: 600;
}
