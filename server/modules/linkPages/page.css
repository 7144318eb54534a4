/* The colors and sizes are those of mobile/constants/theme.js. */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  background: linear-gradient(120deg, #0a5c2b, #14803a);
  color: #17211c;
  font:
    16px/24px Inter,
    system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  flex-grow: 1;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 32px 24px;
  color: #fff;
  font-size: 14px;
}

header svg {
  width: 104px;
  height: 104px;
  margin-bottom: 12px;
  padding: 20px;
  overflow: visible;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 8px 24px rgb(23 33 28 / 24%);
}

header strong {
  font-size: 32px;
  line-height: 38px;
  letter-spacing: -0.6px;
}

main {
  display: grid;
  align-content: center;
  gap: 12px;
  width: 100%;
  max-width: 480px;
  min-height: 40dvh;
  padding: 32px 24px 40px;
  border-radius: 24px 24px 0 0;
  background: #fff;
}

h1 {
  font-size: 24px;
  line-height: 30px;
  letter-spacing: -0.4px;
}

h2 {
  margin-top: 12px;
  padding-top: 24px;
  border-top: 1px solid #e3e8e5;
  font-size: 16px;
}

main p {
  color: #5c6b63;
}

a {
  margin-top: 4px;
  padding: 13px 16px;
  border: 1px solid #127536;
  border-radius: 16px;
  color: #127536;
  font-weight: 600;
  text-decoration: none;
}

a:active {
  opacity: 0.7;
}

a.primary {
  background: linear-gradient(120deg, #0a5c2b, #14803a);
  color: #fff;
}

@media (max-height: 699px) {
  header {
    padding: 20px 24px;
  }
  header svg {
    width: 64px;
    height: 64px;
    margin-bottom: 4px;
    padding: 12px;
  }
}

@media (min-width: 481px) {
  body {
    justify-content: center;
    padding-bottom: 32px;
  }
  header {
    flex-grow: 0;
  }
  main {
    border-radius: 24px;
  }
}
