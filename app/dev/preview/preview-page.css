.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #dfe6e7;
  color: #161c1e;
  font:
    14px system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 68px);
  min-height: 640px;
  border: 10px solid #161c1e;
  border-radius: 28px;
}
.preview aside {
  display: grid;
  gap: 12px;
  width: 320px;
}
.preview h1 {
  margin: 0;
  font-size: 20px;
}
.preview h2 {
  margin: 0;
  font-size: 14px;
}
.preview section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 5px;
  background: #fcfefe;
}
.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.preview select {
  max-width: 180px;
}
.preview button {
  padding: 8px 12px;
  border: none;
  border-radius: 5px;
  background: #c4e2ea;
  font: inherit;
  cursor: pointer;
}
