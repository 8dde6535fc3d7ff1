.workbench {
  --height: min(864px, 100vh - 32px);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding-inline: 16px;
  background: var(--raised);

  .phone {
    flex: none;
    box-sizing: border-box;
    width: 410px;
    height: var(--height);
    overflow: hidden;
    border: 10px solid #05080a;
    border-radius: 36px;
    background: var(--background);
    box-shadow:
      0 0 0 1px #6e808666,
      0 24px 48px -16px #0006;
  }

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  aside {
    flex: 0 1 420px;
    height: var(--height);
    overflow-y: auto;
    font-size: 14px;
    scrollbar-width: thin;
  }

  h1 {
    margin: 8px 0 4px;
    font-size: 24px;
    font-weight: 600;
  }

  p {
    margin: 0 0 16px;
    color: var(--muted);
  }

  [role='alert'] {
    color: light-dark(#a3353f, #f2a3a6);
  }

  section {
    margin-top: 8px;
    padding: 12px 16px;
    border-radius: 20px;
    background: var(--surface);
  }

  header {
    display: flex;
    justify-content: space-between;
    padding-block: 2px;
    color: var(--muted);
    font-size: 13px;
  }

  h2 {
    margin: 0;
    font-size: inherit;
    font-weight: 600;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
    cursor: pointer;
  }

  input {
    width: 40px;
    height: 24px;
    margin: 0;
    appearance: none;
    cursor: inherit;
    border: 2px solid var(--outline);
    border-radius: 12px;
    background: radial-gradient(circle, currentColor 6.5px, transparent 7.5px)
      0 / 20px no-repeat var(--raised);
    color: var(--outline);
    transition: background-position 120ms;

    &:checked {
      border-color: var(--primary);
      background-color: var(--primary);
      background-position: 100%;
      color: var(--on-primary);
    }
  }

  .buttons:not(:empty) {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-block: 8px 2px;
  }

  button {
    flex: auto;
    min-height: 36px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: var(--container);
    color: var(--on-container);
    font: inherit;
    font-weight: 500;
    cursor: pointer;

    &:hover {
      background: color-mix(in srgb, var(--container), var(--on-container) 8%);
    }

    &:active {
      background: color-mix(in srgb, var(--container), var(--on-container) 16%);
    }

    &[aria-busy='true'] {
      opacity: 0.6;
      cursor: progress;
    }
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }

  @media (width < 760px) or (height < 500px) {
    padding: 0;

    .phone {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }

    aside {
      display: none;
    }
  }
}
