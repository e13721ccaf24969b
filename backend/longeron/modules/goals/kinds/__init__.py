"""One file per goal kind: its trigger, sizes, progress measure and text. All are pure."""
