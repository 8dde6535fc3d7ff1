.shade {
  position: fixed;
  inset: 0 0 auto;
  z-index: 100000;
  display: grid;
  gap: 8px;
  max-height: 70%;
  margin: 0;
  padding: 8px 8px 20px;
  overflow-y: auto;
  list-style: none;

  li {
    min-width: 0;
    border-radius: 24px;
    background: var(--raised);
    box-shadow: 0 4px 14px #0005;
  }

  button {
    min-height: 48px;
    padding: 0 20px;
    border: 0;
    background: none;
    color: var(--primary);
    font: inherit;
    font-size: 14px;
    font-weight: 600;
    cursor: pointer;
  }

  button:active {
    opacity: 0.6;
  }

  button:first-child {
    display: grid;
    gap: 4px;
    width: 100%;
    padding-top: 16px;
    text-align: start;
  }

  small {
    color: var(--muted);
    font-weight: 400;
  }

  strong {
    overflow: hidden;
    color: var(--text);
    font-size: 16px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
