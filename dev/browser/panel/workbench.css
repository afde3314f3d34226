.workbench {
  display: flex;
  flex: 1;
  gap: 24px;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #edf1f7;
  color: #222b45;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 380px;
  min-height: 568px;
  max-height: 800px;
  border: 8px solid #111;
  border-radius: 28px;
}
.workbench aside {
  display: grid;
  flex: 0 1 720px;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px;
  align-content: start;
}
.workbench section {
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}
.workbench h2 {
  margin: 0 0 8px;
  color: #256442;
  font-size: 16px;
}
.workbench p,
.workbench ul {
  margin: 6px 0;
  padding: 0;
  list-style: none;
}
.workbench label {
  display: flex;
  gap: 8px;
  align-items: center;
  margin: 6px 0;
}
.workbench output {
  font: 700 22px monospace;
  user-select: all;
}
.workbench button {
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #256442;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
.workbench button:disabled {
  background: #edf1f7;
  color: #677797;
  cursor: default;
}
