.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--device-inset-top) - 12px);
  margin: auto 0 0;
  padding: 0 0 var(--device-inset-bottom);
  border: 0;
  border-radius: 14px 14px 0 0;
  color-scheme: light dark;
  background: light-dark(#f2f2f7, #2c2c2e);
  font:
    16px/22px Inter-Regular,
    sans-serif;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  &[open] {
    display: flex;
    flex-direction: column;
  }

  h2 {
    margin: 0;
    font:
      17px Inter-SemiBold,
      sans-serif;
  }

  p {
    margin: 0 20px 20px;
    overflow-wrap: anywhere;
  }

  a,
  button {
    color: light-dark(#0761e0, #5aabff);
  }

  button {
    min-height: 48px;
    padding: 0 20px;
    border: 0;
    background: none;
    font:
      17px Inter-Medium,
      sans-serif;
    cursor: pointer;
  }

  > button {
    margin: 0 20px 20px;
    border-radius: 12px;
    background: light-dark(#fff, #3a3a3c);
  }

  iframe {
    height: 100vh;
    min-height: 0;
    border: 0;
  }
}

.system-sheet-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0 4px 20px;
}
