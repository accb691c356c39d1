package httpapi

import (
	"context"

	"trackwright/internal/api"
)

// SignIn handles POST /auth/login.
func (s *Server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := s.Auth.SignIn(ctx, *request.Body, getCaller(ctx).address)
	return api.SignIn200JSONResponse(session), err
}

// RequestCode handles POST /auth/code/request.
func (s *Server) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, s.Auth.RequestCode(ctx, request.Body.Email, getCaller(ctx).address)
}

// VerifyCode handles POST /auth/code/verify.
func (s *Server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := s.Auth.VerifyCode(ctx, *request.Body, getCaller(ctx).address)
	return api.VerifyCode200JSONResponse(session), err
}

// SignOut handles POST /auth/logout.
func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getActor(ctx))
}

// GetProfile handles GET /auth/profile.
func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := s.Auth.GetProfile(ctx, getActor(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

// ChangePassword handles POST /auth/password.
func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	session, err := s.Auth.ChangePassword(ctx, getActor(ctx), *request.Body, getCaller(ctx).address)
	return api.ChangePassword200JSONResponse(session), err
}
