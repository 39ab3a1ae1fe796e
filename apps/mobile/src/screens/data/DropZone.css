.drop-zone {
  position: relative;
  padding: 24px 16px;
  border: 2px dashed var(--line);
  border-radius: 12px;
}

.drop-zone-ready,
.drop-zone:hover,
.drop-zone:focus-within {
  border-color: var(--accent);
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
