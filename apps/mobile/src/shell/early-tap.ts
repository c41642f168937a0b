let tapped = false;

/** Emergency was tapped before there was a navigator to open the flow. */
export function noteEarlyTap(): void {
  tapped = true;
}

/** True once for each such tap. */
export function takeEarlyTap(): boolean {
  const wasTapped = tapped;
  tapped = false;
  return wasTapped;
}
