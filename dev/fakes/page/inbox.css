body {
  margin: 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  color: #1c252e;
  background: #f4f6f8;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: center;
  padding: 16px 24px;
  color: white;
  background: #0b6b5f;
}
header a {
  color: inherit;
}
h1 {
  flex: 1;
  margin: 0;
  font-size: 22px;
  white-space: nowrap;
}
h2 {
  font-size: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 24px;
  padding: 8px 24px 24px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
  background: white;
  border: 1px solid #e3e8ed;
  border-radius: 16px;
}
li,
#deliveries:empty::before {
  display: block;
  padding: 12px 16px;
  overflow-wrap: anywhere;
}
li + li {
  border-top: 1px solid #e3e8ed;
}
#deliveries:empty::before {
  content: 'Nothing yet. Ask for a sign-in code in the app.';
  color: #5b6877;
}
p {
  margin: 0;
}
b {
  text-transform: uppercase;
}
code {
  display: inline-block;
  margin-right: 12px;
  user-select: all;
}
.muted {
  font-size: 13px;
  color: #5b6877;
}
.pill {
  float: right;
  padding: 2px 10px;
  font-size: 12px;
  font-weight: 600;
  color: #475463;
  background: #edf0f3;
  border-radius: 12px;
}
.delivered .pill,
.answered .pill {
  color: #15703f;
  background: #dff6e6;
}
.failed .pill {
  color: #b42318;
  background: #fee7e3;
}
